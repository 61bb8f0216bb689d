import { LABELER_FILE_NAME, LOCALIZER_FILE_NAME } from '../../functions/src/recognition/model-files';

export interface ModelSource {
  fileName: string;
  url: string;
  sha256: string;
}

/** The Produce finder's weights: Google's mobile object labeler and localizer, both Apache-2.0. */
export const MODEL_SOURCES: ModelSource[] = [
  {
    fileName: LABELER_FILE_NAME,
    url: 'https://storage.googleapis.com/mediapipe-assets/modules/image_classification/mobile_object_labeler_v1.tflite?generation=1782183552534480',
    sha256: '9400671e04685f5277edd3052a311cc51533de9da94255c52ebde1e18484c77c',
  },
  {
    fileName: LOCALIZER_FILE_NAME,
    url: 'https://raw.githubusercontent.com/Kazuhito00/Mobile-Object-Localizer-Sample/23723166d1907fefbda8cfb16d3cd5826dfbe614/model/object_detection_mobile_object_localizer_v1_1_default_1.onnx',
    sha256: '78c8904bacec020a4ff0bc78d564c93e95c8630c09ef01eeda6f5e35c43fb38d',
  },
];
