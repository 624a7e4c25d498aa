import {ChatScreen} from './ChatScreen';

export const chatRoutes = [
  {
    name: 'Chat',
    path: 'cases/:caseId/chat',
    component: ChatScreen,
    parentTab: 'Home',
    getTitle: strings => strings.chat.title,
  },
];
