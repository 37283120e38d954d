import type { IconName } from '@/components/media/Icon';

export interface Credit {
  icon: IconName;
  title: string;
  text: string;
  url: string;
}

export const DATA_CREDITS: Credit[] = [
  {
    icon: 'map-marker-outline',
    title: 'Places and time zones',
    text: '© OpenStreetMap contributors, under the Open Database Licence 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'city-variant-outline',
    title: 'City names',
    text: 'GeoNames, under CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    icon: 'food-apple-outline',
    title: 'Nutrition',
    text: 'US Department of Agriculture: FNDDS 2021–2023 and SR28, in the public domain',
    url: 'https://fdc.nal.usda.gov',
  },
];

export const SOFTWARE_CREDITS: Credit[] = [
  {
    icon: 'text-recognition',
    title: 'Reading labels',
    text: 'Tesseract and its language models, under Apache 2.0. Offline, Apple Vision or Google ML Kit',
    url: 'https://github.com/tesseract-ocr',
  },
  {
    icon: 'image-search-outline',
    title: 'Recognising food in photos',
    text: 'EfficientNet-B0 from TensorFlow Hub, trained on ImageNet',
    url: 'https://tfhub.dev/tensorflow/efficientnet/b0/classification/1',
  },
  {
    icon: 'shape-outline',
    title: 'Icons',
    text: 'Material Design Icons by Pictogrammers, under Apache 2.0',
    url: 'https://pictogrammers.com/library/mdi/',
  },
];
