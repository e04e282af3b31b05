import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from './common';
import type { IssueEditorParams, MarkupParams } from './draft';
import type { IssueFilter } from './filters';
import type { LimitKind } from './limits';
import type { ReportRouteParams } from './report';

export type PremiumFeature = 'csv' | 'sharing' | 'sync' | 'backup';
export type PaywallReason = LimitKind | PremiumFeature | 'upgrade';

export type RootStackParams = ReportRouteParams & {
  GroupList: undefined;
  ProjectList: { groupId: string };
  IssueList: { projectId: string; filter?: IssueFilter };
  DueIssues: { dueDate: LocalDate };
  IssueEditor: IssueEditorParams;
  Markup: MarkupParams;
  AssigneeList: { groupId?: string };
  MemberList: { groupId: string };
  Settings: undefined;
  CompanyProfile: undefined;
  SignIn: { mode: 'sign_in' | 'create_account' };
  DeleteAccount: undefined;
  Backup: undefined;
  Paywall: { reason: PaywallReason };
};

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;
