import Banner from './Banner';

export default function NotSavedBanner() {
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      text="It could not be saved. Free some space and try again."
    />
  );
}
