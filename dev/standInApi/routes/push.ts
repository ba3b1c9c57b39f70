import { NO_CONTENT, type Routes } from '../route';

const PAGE_SIZE = 100;

export const pushRoutes: Routes = {
  'PUT /push/registration': () => NO_CONTENT,

  'GET /push/messages': (state) => ({ status: 200, body: state.pushMessages.slice(0, PAGE_SIZE) }),

  'POST /push/messages/:id/ack': (state, { id }) => {
    state.pushMessages = state.pushMessages.filter((message) => message.id !== id);
    return NO_CONTENT;
  },

  'POST /push/test': () => NO_CONTENT,
};
