/** `npm run dev` sets the variable to the port of the API that it starts. */
export const DEV_API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '3000';
