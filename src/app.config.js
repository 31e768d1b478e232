const { androidServiceFile, hasFirebase, iosServiceFile } = require('./firebase.config');
const { version } = require('./package.json');

const APPLICATION_ID = 'br.com.prumo.app';
const BRAND_COLOR = '#185a9d';
const DARK_BACKGROUND_COLOR = '#0b1220';
const buildNumber = process.env.BUILD_NUMBER || '1';
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const PORTUGUESE_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'O Prumo usa a câmera para fotografar tarefas e documentos e para ler QR codes de etiquetas e de acesso.',
  NSLocationWhenInUseUsageDescription: 'O Prumo registra onde cada tarefa do checklist foi feita.',
  NSLocalNetworkUsageDescription: 'O Prumo usa a rede local para enviar etiquetas à impressora da cozinha.',
  // Never requested, but expo-location links CoreMotion, and Apple rejects an upload without it (ITMS-90683).
  NSMotionUsageDescription: 'O Prumo não lê sua atividade física. Este acesso faz parte do módulo de localização.',
};

const ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'Prumo uses the camera to photograph tasks and documents, and to read label and sign-in QR codes.',
  NSLocationWhenInUseUsageDescription: 'Prumo records where each checklist task was done.',
  NSLocalNetworkUsageDescription: 'Prumo uses the local network to send labels to the kitchen printer.',
  NSMotionUsageDescription: 'Prumo does not read your physical activity. This access is part of its location module.',
};

const FIREBASE_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const buildProperties = {
  // From target 37, printing needs the ACCESS_LOCAL_NETWORK permission, declared here and requested at run time.
  android: { targetSdkVersion: 36 },
  ios: {
    // Without the scene life cycle, an app built with Xcode 27 crashes at launch on iOS 27.
    enableSceneSupport: true,
    ...(hasFirebase && { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }),
  },
};

module.exports = {
  name: 'Prumo',
  slug: 'prumo',
  version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: { 'pt-BR': { ios: PORTUGUESE_PERMISSION_TEXTS }, en: { ios: ENGLISH_PERMISSION_TEXTS } },
  extra: { hasFirebase, hasGoogleMapsKey: Boolean(googleMapsKey) },

  android: {
    package: APPLICATION_ID,
    versionCode: Number(buildNumber),
    googleServicesFile: androidServiceFile,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber,
    googleServicesFile: iosServiceFile,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'pt-BR', ...PORTUGUESE_PERMISSION_TEXTS },
  },

  plugins: [
    './plugins/withBackgroundLaunch',
    './plugins/withBackupExclusion',
    './plugins/withGradleMemory',
    'expo-background-task',
    ['expo-build-properties', buildProperties],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    // Its backup rules keep files, databases and tokens out of a device-to-device transfer, which ignores allowBackup.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: BRAND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
};
