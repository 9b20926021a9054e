// Hermes has no crypto.getRandomValues, which uuid and bcryptjs need.
import 'react-native-get-random-values';
