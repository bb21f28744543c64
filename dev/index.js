import { Platform } from 'react-native';

// Each side throws when it is imported on the other's platform.
if (Platform.OS === 'web') {
  require('./preview');
} else {
  require('../index');
}
