import type { NavigatorScreenParams } from '@react-navigation/native';

export type TimetableStackParams = {
  TimetableForm: undefined;
  /** `date` (yyyy-MM-dd) defaults to today, and `time` (HH:mm) to now. */
  TimetableResult: { fromStationId: string; toStationId: string; date?: string; time?: string };
};

export type CodePurpose = 'signUp' | 'reset';

export type AuthStackParams = {
  Credentials: { isSessionExpired?: boolean } | undefined;
  CodeRequest: { purpose: CodePurpose; email?: string };
  CodeEntry: { purpose: CodePurpose; email: string };
  DisplayName: undefined;
};

export type StationsStackParams = {
  StationSearch: undefined;
  StationBoard: { stationId: string };
};

export type TabParams = {
  Now: undefined;
  Timetable: NavigatorScreenParams<TimetableStackParams> | undefined;
  Trains: undefined;
  Map: undefined;
  Stations: NavigatorScreenParams<StationsStackParams> | undefined;
};

export type TrainDetailTab = 'stops' | 'reports';

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Profile: undefined;
  FlaggedReports: undefined;
  SignIn: NavigatorScreenParams<AuthStackParams> | undefined;
  /** The two stations, when given, are the passenger's. */
  TrainDetail: {
    tripId: string;
    fromStationId?: string;
    toStationId?: string;
    tab?: TrainDetailTab;
  };
  RideConfirm: { tripId: string };
  StationPicker: { field: 'from' | 'to' };
  Notices: { noticeId?: string } | undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParams {}
  }
}
