export const backgroundImage = (image: string) => ({backgroundImage: image});
