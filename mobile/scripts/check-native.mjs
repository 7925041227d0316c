// Generates the Android and iOS projects from a copy of the app, and checks what the stores and the phones will read.
// It needs neither platform's SDK, and no network: the template comes with the `expo` package.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

const SETTINGS = { API_URL: 'https://owners.example.com', APP_ID: 'com.example.owners', ANDROID_MAPS_KEY: 'maps-key' }
const PURPOSES = ['PhotoLibrary', 'Camera', 'LocationWhenInUse', 'Motion'].map((name) => `NS${name}UsageDescription`)

const app = fileURLToPath(new URL('..', import.meta.url))
const require = createRequire(import.meta.url)
const { AndroidConfig } = require('expo/config-plugins')

// Inside the app's folder, so that it finds the same packages.
fs.mkdirSync(path.join(app, '.expo'), { recursive: true })
const copy = fs.mkdtempSync(path.join(app, '.expo', 'native-'))
const read = (...parts) => fs.readFileSync(path.join(copy, ...parts), 'utf8')

/** With no setting in the environment, as in a build that Xcode or Android Studio starts. */
const run = (script, ...words) => {
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !(name in SETTINGS)))
  execFileSync(process.execPath, [script, ...words], { cwd: copy, env: { ...env, CI: '1' }, stdio: 'inherit' })
}

const generate = () => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    fs.cpSync(path.join(app, name), path.join(copy, name), { recursive: true })
  }
  const lines = Object.entries(SETTINGS).map(([name, value]) => `${name}=${value}\n`)
  fs.writeFileSync(path.join(copy, '.env'), lines.join(''))
  run(path.join(app, 'scripts/expo.mjs'), 'prebuild', '--no-install')
}

const checkIos = () => {
  const info = read('ios/CarRentalOwner/Info.plist')
  assert.match(info, /UIApplicationSceneManifest[^]*UISceneDelegateClassName/, 'iOS 27 needs a scene delegate')
  const asked = [...info.matchAll(/<key>(NS\w+UsageDescription)<\/key>\s*<string>[^<$]+</g)].map(([, key]) => key)
  assert.deepEqual(asked.sort(), [...PURPOSES].sort())
  assert.equal(info.match(/UsageDescription</g).length, PURPOSES.length, 'a library added a permission')
  for (const language of ['en', 'id']) {
    const texts = read(`ios/CarRentalOwner/Supporting/${language}.lproj/InfoPlist.strings`)
    assert.deepEqual(PURPOSES.filter((key) => !texts.includes(key)), [], `texts are missing in "${language}"`)
  }
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/)
  assert.ok(read('ios/CarRentalOwner.xcodeproj/project.pbxproj').includes(SETTINGS.APP_ID))
}

const checkAndroid = async () => {
  const { Manifest } = AndroidConfig
  const file = await Manifest.readAndroidManifestAsync(path.join(copy, 'android/app/src/main/AndroidManifest.xml'))
  const permissions = file.manifest['uses-permission'].map(({ $ }) => $)
  const named = (isRemoved) => permissions.filter((permission) => (permission['tools:node'] === 'remove') === isRemoved)
    .map((permission) => permission['android:name'].replace('android.permission.', '')).sort()
  assert.deepEqual(named(false), [
    'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'READ_EXTERNAL_STORAGE', 'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ])
  assert.deepEqual(named(true), ['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])

  const application = Manifest.getMainApplicationOrThrow(file).$
  assert.equal(application['android:allowBackup'], 'false')
  assert.notEqual(application['android:usesCleartextTraffic'], 'true')
  const mapsKey = Manifest.getMainApplicationMetaDataValue(file, 'com.google.android.geo.API_KEY')
  assert.equal(mapsKey, SETTINGS.ANDROID_MAPS_KEY)
  assert.ok(read('android/app/build.gradle').includes(`applicationId '${SETTINGS.APP_ID}'`))
}

/** Both native builds run this script of Expo's, to store the settings in the app. */
const checkServerAddress = () => {
  const constants = path.dirname(require.resolve('expo-constants/package.json'))
  run(path.join(constants, 'scripts/getAppConfig.js'), copy, copy)
  assert.equal(JSON.parse(read('app.config')).extra.apiUrl, SETTINGS.API_URL)
}

try {
  generate()
  checkIos()
  await checkAndroid()
  checkServerAddress()
  console.log('The Android and iOS projects are as expected.')
} finally {
  fs.rmSync(copy, { recursive: true })
}
