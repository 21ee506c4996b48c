export default {
  media_type: [
    415,
    'Upload a JPEG, PNG or WebP image, or an MP4 video',
    'Envie uma imagem JPEG, PNG ou WebP, ou um vídeo MP4',
  ],
  media_missing: [
    400,
    'Upload the image or video again',
    'Envie a imagem ou o vídeo de novo',
  ],
};
