import type { ExpoConfig } from 'expo/config'

const ORANGE = '#f37022'
const APP_ID = process.env.APP_ID || 'app.carrentalowner'
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY || undefined

/**
 * What iOS shows when it asks for a permission. The app never asks for the camera or for motion, but its libraries
 * link to them, and the App Store refuses an upload that has no text for either.
 */
const PURPOSES = {
  en: {
    NSPhotoLibraryUsageDescription: 'Choose photos of your cars, or to send in a chat.',
    NSCameraUsageDescription: 'The camera is used only if you choose to photograph a car.',
    NSLocationWhenInUseUsageDescription: 'Set the pickup pin to where you are standing.',
    NSMotionUsageDescription: 'Motion data is not needed to set the pickup pin, and is never stored.',
  },
  id: {
    NSPhotoLibraryUsageDescription: 'Pilih foto mobil Anda, atau foto untuk dikirim lewat chat.',
    NSCameraUsageDescription: 'Kamera hanya dipakai jika Anda memilih memotret mobil.',
    NSLocationWhenInUseUsageDescription: 'Pasang pin penjemputan di tempat Anda berada.',
    NSMotionUsageDescription: 'Data gerak tidak diperlukan untuk memasang pin penjemputan, dan tidak pernah disimpan.',
  },
}

const config: ExpoConfig = {
  name: 'Car Rental Owner',
  slug: 'car-rental-owner',
  version: '0.2.3',
  scheme: 'carrentalowner',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: PURPOSES.en }, id: { ios: PURPOSES.id } },
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ORANGE,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.CAMERA'],
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  plugins: [
    // Built with Xcode 27, an app without scenes crashes at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'id'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: ORANGE }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', {
      photosPermission: PURPOSES.en.NSPhotoLibraryUsageDescription,
      cameraPermission: PURPOSES.en.NSCameraUsageDescription,
      microphonePermission: false,
    }],
    ['expo-location', {
      locationWhenInUsePermission: PURPOSES.en.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: PURPOSES.en.NSMotionUsageDescription,
    }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl: process.env.API_URL || undefined, hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
}

export default config
