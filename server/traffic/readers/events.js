// The kinds and English titles that the readers share.
export const closure = (title = 'Road closed') => ({ kind: 'closure', title });
export const accident = () => ({ kind: 'accident', title: 'Accident' });
export const jam = (title = 'Traffic jam') => ({ kind: 'jam', title });
export const hazard = (title = 'Hazard') => ({ kind: 'hazard', title });
export const roadworks = (title = 'Roadworks') => ({ kind: 'roadworks', title });
