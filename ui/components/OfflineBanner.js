import useOffline from '../../services/useOffline';
import Banner from './Banner';

/** Shows while the server is out of reach. `text` says what that means on this screen. */
export default function OfflineBanner({ text }) {
  return useOffline() && <Banner icon="cloud-offline-outline" text={`You’re offline. ${text}`} />;
}
