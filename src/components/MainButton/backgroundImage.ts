export const backgroundImage = (image: string) => ({
  experimental_backgroundImage: image,
});
