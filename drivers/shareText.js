import { Share } from 'react-native';

/** Offers a text to other apps. It resolves whether or not the user picks one. */
export async function shareText(message) {
  await Share.share({ message });
}
