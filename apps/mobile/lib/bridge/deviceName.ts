import Constants from 'expo-constants';

export const deviceName = Constants.deviceName ?? 'Second Screen';
