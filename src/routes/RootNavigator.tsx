import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useServices } from 'src/hooks/useServices';
import { AssigneeListScreen } from 'src/screens/AssigneeList/AssigneeListScreen';
import { AssigneeReportsScreen } from 'src/screens/AssigneeReports/AssigneeReportsScreen';
import { BackupScreen } from 'src/screens/Backup/BackupScreen';
import { CompanyProfileScreen } from 'src/screens/CompanyProfile/CompanyProfileScreen';
import { DeleteAccountScreen } from 'src/screens/DeleteAccount/DeleteAccountScreen';
import { DueIssuesScreen } from 'src/screens/DueIssues/DueIssuesScreen';
import { GroupListScreen } from 'src/screens/GroupList/GroupListScreen';
import { IssueEditorScreen } from 'src/screens/IssueEditor/IssueEditorScreen';
import { IssueListScreen } from 'src/screens/IssueList/IssueListScreen';
import { MarkupScreen } from 'src/screens/Markup/MarkupScreen';
import { MemberListScreen } from 'src/screens/MemberList/MemberListScreen';
import { PaywallScreen } from 'src/screens/Paywall/PaywallScreen';
import { ProjectListScreen } from 'src/screens/ProjectList/ProjectListScreen';
import { RecentReportsScreen } from 'src/screens/RecentReports/RecentReportsScreen';
import { ReportBuilderScreen } from 'src/screens/ReportBuilder/ReportBuilderScreen';
import { SentReportScreen } from 'src/screens/SentReport/SentReportScreen';
import { SettingsScreen } from 'src/screens/Settings/SettingsScreen';
import { SignInScreen } from 'src/screens/SignIn/SignInScreen';
import { useTheme, type Theme } from 'src/theme/theme';
import type { RootStackParams } from 'src/types/navigation';
import { useReminderNavigation } from './useReminderNavigation';

const Stack = createNativeStackNavigator<RootStackParams>();

function createNavigationTheme({
  colorScheme,
  colors,
}: Theme): typeof DefaultTheme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
}

/**
 * Every screen is a card. None is a native modal, which would cover the toasts
 * and block the camera and the share sheet while it closes.
 */
export function RootNavigator(): ReactElement {
  const { system } = useServices().adapters;
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);
  useReminderNavigation(navigationRef, isReady);

  function handleReady(): void {
    setIsReady(true);
    system.hideSplash();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={handleReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="GroupList" component={GroupListScreen} />
        <Stack.Screen name="ProjectList" component={ProjectListScreen} />
        <Stack.Screen name="IssueList" component={IssueListScreen} />
        <Stack.Screen name="DueIssues" component={DueIssuesScreen} />
        <Stack.Screen name="IssueEditor" component={IssueEditorScreen} />
        <Stack.Screen name="Markup" component={MarkupScreen} />
        <Stack.Screen name="AssigneeList" component={AssigneeListScreen} />
        <Stack.Screen name="MemberList" component={MemberListScreen} />
        <Stack.Screen name="ReportBuilder" component={ReportBuilderScreen} />
        <Stack.Screen
          name="AssigneeReports"
          component={AssigneeReportsScreen}
        />
        <Stack.Screen name="RecentReports" component={RecentReportsScreen} />
        <Stack.Screen name="SentReport" component={SentReportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="CompanyProfile" component={CompanyProfileScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
