import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from '../lib/routeParams';

export const linking: LinkingOptions<RootStackParams> = {
  prefixes: ['peron://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Now: '',
          Timetable: {
            initialRouteName: 'TimetableForm',
            screens: {
              TimetableForm: 'timetable',
              TimetableResult: 'timetable/:fromStationId/:toStationId',
            },
          },
          Trains: 'trains',
          Map: 'map',
          Stations: {
            initialRouteName: 'StationSearch',
            screens: { StationSearch: 'stations', StationBoard: 'stations/:stationId' },
          },
        },
      },
      Profile: 'profile',
      FlaggedReports: 'flagged-reports',
      SignIn: {
        initialRouteName: 'Credentials',
        screens: {
          Credentials: 'sign-in',
          CodeRequest: 'sign-in/:purpose(signUp|reset)',
          CodeEntry: 'sign-in/:purpose(signUp|reset)/:email',
          DisplayName: 'sign-in/name',
        },
      },
      TrainDetail: 'train/:tripId',
      // RideConfirm has no link: opening it sends the user's position and ends an active ride.
      Notices: 'notices/:noticeId?',
      StationPicker: 'station-picker/:field(from|to)',
    },
  },
};
