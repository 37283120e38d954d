import type { Article } from '@/features/guides/ArticleContent';

export const PRIVACY_ARTICLE: Article = {
  title: 'Your diary is yours',
  introduction: 'No other user can read it, and Platesift has no adverts.',
  banner: { names: ['notebook', 'padlock', 'clipboard'], tone: 'primary' },
  sections: [
    {
      title: 'What we store',
      items: [
        {
          icon: 'cloud-lock-outline',
          title: 'Your account',
          text: 'Your email address, answers, diary, photos, scans, recipes, shopping list and saved places, on this phone and on our server.',
        },
        {
          icon: 'image-search-outline',
          title: 'Meals and photos',
          text: 'We analyse them on our own server or on this phone. They go to no outside AI service.',
        },
        {
          icon: 'barcode',
          title: 'Product labels',
          text: 'The name and ingredients you add to a barcode are shared with other users, without your identity or photo. They stay if you delete the scan or your account.',
        },
        {
          icon: 'map-marker-outline',
          title: 'Not your location',
          text: 'It is sent to find places near you, and is not saved in your account.',
        },
      ],
    },
    {
      title: 'What other companies receive',
      items: [
        {
          icon: 'bug-outline',
          title: 'Crash reports',
          text: 'Sentry receives the technical details of a crash and of your phone. Never diary text, your email address, your location or screenshots.',
        },
        {
          icon: 'barcode-scan',
          title: 'Scanning on Android',
          text: 'Google’s ML Kit reads barcodes and label text on the phone, and sends usage metrics to Google.',
        },
        {
          icon: 'email-outline',
          title: 'Signing in',
          text: 'Our mail provider receives your email address, to deliver your sign-in codes.',
        },
        {
          icon: 'microphone-outline',
          title: 'Dictation and maps',
          text: 'Your phone’s speech service may send what you dictate to Apple or Google. They also supply the map that you look at.',
        },
        {
          icon: 'credit-card-outline',
          title: 'Buying Premium',
          text: 'Apple takes the payment and receives a random number that stands for your account. We never see your card details.',
        },
      ],
    },
    {
      title: 'Your choices',
      items: [
        {
          icon: 'tray-arrow-up',
          title: 'Take a copy',
          text: 'Export your diary from Profile at any time, free.',
        },
        {
          icon: 'trash-can-outline',
          title: 'Withdraw your consent',
          text: 'Delete your account in Profile. Your data leaves this phone at once, and our server within 30 days.',
        },
      ],
    },
  ],
};
