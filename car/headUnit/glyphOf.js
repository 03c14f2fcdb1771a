import MaterialIcons from '@expo/vector-icons/MaterialIcons';

/** An icon as its character in the Material font, which is how the head unit gets every picture. */
export const glyphOf = (icon) =>
  String.fromCodePoint(MaterialIcons.glyphMap[icon.replace('material:', '')]);
