interface Credit {
  name: string;
  author: string;
  license: string;
  /** The GitHub repository that holds the license text. */
  repository: string;
}

export const CREDIT_GROUPS: { key: 'design' | 'recognition' | 'software'; credits: Credit[] }[] = [
  {
    key: 'design',
    credits: [
      { name: 'Fluent Emoji', author: 'Microsoft', license: 'MIT', repository: 'microsoft/fluentui-emoji' },
      {
        name: 'Plus Jakarta Sans',
        author: 'Tokotype',
        license: 'OFL-1.1',
        repository: 'tokotype/PlusJakartaSans',
      },
      { name: 'Ionicons', author: 'Ionic', license: 'MIT', repository: 'ionic-team/ionicons' },
    ],
  },
  {
    key: 'recognition',
    credits: [
      {
        name: 'PP-OCRv4',
        author: 'PaddlePaddle',
        license: 'Apache-2.0',
        repository: 'PaddlePaddle/PaddleOCR',
      },
      {
        name: 'Mobile object localizer and labeler',
        author: 'Google',
        license: 'Apache-2.0',
        repository: 'google-ai-edge/mediapipe',
      },
      {
        name: 'SCOWL word lists',
        author: 'Kevin Atkinson',
        license: 'SCOWL license',
        repository: 'en-wl/wordlist',
      },
      { name: 'ONNX Runtime', author: 'Microsoft', license: 'MIT', repository: 'microsoft/onnxruntime' },
      { name: 'LiteRT', author: 'Google', license: 'Apache-2.0', repository: 'google-ai-edge/LiteRT' },
      { name: 'sharp', author: 'The sharp contributors', license: 'Apache-2.0', repository: 'lovell/sharp' },
    ],
  },
  {
    key: 'software',
    credits: [
      { name: 'React and React Native', author: 'Meta', license: 'MIT', repository: 'facebook/react-native' },
      { name: 'Expo', author: '650 Industries', license: 'MIT', repository: 'expo/expo' },
      {
        name: 'Firebase SDK',
        author: 'Google',
        license: 'Apache-2.0',
        repository: 'firebase/firebase-js-sdk',
      },
      {
        name: 'React Navigation',
        author: 'The React Navigation contributors',
        license: 'MIT',
        repository: 'react-navigation/react-navigation',
      },
      {
        name: 'Reanimated, Gesture Handler and Screens',
        author: 'Software Mansion',
        license: 'MIT',
        repository: 'software-mansion/react-native-reanimated',
      },
      { name: 'FlashList', author: 'Shopify', license: 'MIT', repository: 'Shopify/flash-list' },
      { name: 'Zustand', author: 'Poimandres', license: 'MIT', repository: 'pmndrs/zustand' },
      { name: 'Zod', author: 'The Zod contributors', license: 'MIT', repository: 'colinhacks/zod' },
    ],
  },
];
