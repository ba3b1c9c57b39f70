import { createErrorResponse, type Routes } from '../route';

export const UPLOADED_AVATAR_URL = '/avatars/uploaded.jpg';

export const avatarRoutes: Routes = {
  'POST /avatar': (state, { body }) => {
    const [imei] = (body as FormData).getAll('imei');
    const owner = imei ? state.devices.find((device) => device.imei === imei) : state.user;
    if (!owner) return createErrorResponse(404, 'device_not_found');
    owner.avatarUrl = UPLOADED_AVATAR_URL;
    return { status: 200, body: { avatarUrl: owner.avatarUrl } };
  },
};
