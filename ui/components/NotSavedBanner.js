import Banner from './Banner';

/** `kept` names the work that the user may fear is lost. */
export default function NotSavedBanner({ kept }) {
  const comfort = kept ? `: your ${kept} is still here` : '';
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      text={`It could not be saved. Free some space and try again${comfort}.`}
    />
  );
}
