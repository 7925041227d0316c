import type { ExpoConfig } from 'expo/config'

const ORANGE = '#f37022'
const APP_ID = process.env.APP_ID || 'app.carrentalowner'
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY || undefined

const config: ExpoConfig = {
  name: 'Car Rental Owner',
  slug: 'car-rental-owner',
  version: '0.1.0',
  scheme: 'carrentalowner',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', monochromeImage: './assets/mark.png', backgroundColor: ORANGE },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  plugins: [
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'id'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: ORANGE }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', {
      photosPermission: 'Choose photos of your cars, or to send in a chat.',
      cameraPermission: false,
      microphonePermission: false,
    }],
    ['expo-location', {
      locationWhenInUsePermission: 'Set the pickup pin to where you are standing.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl: process.env.API_URL || undefined, hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
}

export default config
