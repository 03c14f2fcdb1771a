import { dayText } from '../ui/quantities';

export const CATEGORY_LOOKS = {
  trailCondition: { label: 'Trail condition', icon: 'warning-outline' },
  landmark: { label: 'Landmark', icon: 'flag-outline' },
  viewpoint: { label: 'Viewpoint', icon: 'eye-outline' },
};

export const REASON_LABELS = {
  offensive: 'Offensive',
  privacy: 'Shows something private',
  wrongPlace: 'In the wrong place',
  spam: 'Spam',
};

export const titleOf = ({ caption, category }) => caption || CATEGORY_LOOKS[category].label;

export const dateLine = ({ takenAt, createdAt }) =>
  takenAt ? `Taken ${dayText(takenAt)}` : `Shared ${dayText(createdAt)}`;
