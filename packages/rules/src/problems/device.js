export default {
  camera_denied: [
    403,
    'Allow the camera in Settings to take a photo',
    'Permita a câmera nas Configurações para tirar uma foto',
  ],
  camera_unavailable: [
    503,
    'The camera could not be opened. Choose a photo instead.',
    'Não foi possível abrir a câmera. Escolha uma foto.',
  ],
  file_unreadable: [
    400,
    'This file could not be opened. Choose it again, or choose another.',
    'Não foi possível abrir este arquivo. Escolha de novo ou escolha outro.',
  ],
  storage_failed: [
    507,
    'The file could not be saved on this phone. Free some space and try again.',
    'Não foi possível salvar o arquivo neste celular. Libere espaço e tente de novo.',
  ],
};
