export const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const sumBy = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

/** Of an even count, the lower of the middle two. */
export const median = (values) => Float64Array.from(values).sort()[(values.length - 1) >> 1];
