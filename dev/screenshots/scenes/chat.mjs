import {goOffline} from '../network.mjs';
import {attachPhoto, clickButton, closeSheet, fillField, openScreen, waitForText} from '../steps.mjs';
import {EMAILS} from './emails.mjs';

export function getChatFlows({chat, errors, photos}) {
  return [
    {
      email: EMAILS.dentist,
      scenes: {
        'chat-dentist': [openScreen('/cases/delayed-bridge/chat')],
        'chat-photo-viewer': [clickButton(photos.photo)],
        'chat-closed': [closeSheet, openScreen('/cases/read-only-chat/chat')],
        'chat-draft': [openScreen('/cases/draft-complete/chat')],
        'chat-empty': [openScreen('/cases/primary-crown/chat')],
        'chat-photo-sources': [clickButton(chat.attachPhoto)],
        'chat-attachment': [attachPhoto(photos.gallery), fillField(chat.message, 'A2, in daylight.')],
        'chat-failed-upload': [clickButton(chat.send), waitForText(errors['media-failed'])],
        'chat-offline': [goOffline, fillField(chat.message, 'I will send another tomorrow.'), clickButton(chat.send)],
      },
    },
  ];
}
