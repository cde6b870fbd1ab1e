import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia reads CanvasKit when its module is evaluated, so the app is required after the load.
void LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(() =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('./page/startPage').startPage(),
);
