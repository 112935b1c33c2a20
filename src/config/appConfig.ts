import Constants from 'expo-constants';

export const appConfig: { version: string; newsFeedUrl: string } = {
  version: Constants.expoConfig?.version ?? '',
  newsFeedUrl: Constants.expoConfig?.extra?.newsFeedUrl ?? '',
};
