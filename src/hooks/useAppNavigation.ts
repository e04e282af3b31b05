import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import type { RootStackParams } from 'src/types/navigation';

export type AppNavigation = NativeStackNavigationProp<RootStackParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Leaves a screen whose record was deleted or is in another workspace. */
export function useGoBackWhenMissing(record: object | undefined): void {
  const navigation = useAppNavigation();
  const shouldGoBack = useIsFocused() && record === undefined;
  useEffect(() => {
    if (shouldGoBack) {
      navigation.goBack();
    }
  }, [navigation, shouldGoBack]);
}
