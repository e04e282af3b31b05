import type { ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from 'src/types/views';
import { encodeFileUri } from './fileUri';

// The library percent-decodes the URI once on Android and twice on iOS.
function getSourceUri(path: string): string {
  return encodeFileUri(
    Platform.OS === 'ios' ? path.replace(/%/g, '%25') : path,
  );
}

// Replaces the library's download percentage.
function renderActivityIndicator(): ReactElement {
  return <ActivityIndicator />;
}

export function PdfViewer({
  path,
  backgroundColor,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri: getSourceUri(path) }}
      style={[styles.viewer, { backgroundColor }]}
      renderActivityIndicator={renderActivityIndicator}
      onPageChanged={pageNumber => onPageChange(pageNumber)}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
