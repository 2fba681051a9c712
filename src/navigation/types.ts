import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ViewableDocument } from '~/components/documents/ViewableDocument';
import type { ClaimStatus, DocumentKind } from '~/store/api';

export type TabParamList = {
  Home: undefined;
  ClaimList: { status?: ClaimStatus; year?: number } | undefined;
  MemberCard: undefined;
  Nearby: undefined;
  ReviewQueue: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  PasswordReset: { mode: 'forgot' | 'setup'; username?: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ClaimForm: { claimId?: string } | undefined;
  Camera: { claimId: string; kind: DocumentKind };
  ClaimConfirmation: { claimId: string };
  ClaimDetail: { claimId: string };
  DocumentViewer: { documents: ViewableDocument[]; initialIndex: number };
  ReviewDetail: { claimId: string };
  Notifications: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  Privacy: undefined;
};

export type RootStackScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

export type TabScreenProps<RouteName extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, RouteName>,
  RootStackScreenProps<keyof RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types `useNavigation`.
    interface RootParamList extends RootStackParamList {}
  }
}
