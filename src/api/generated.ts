import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    ingestPositions: build.mutation<IngestPositionsApiResponse, IngestPositionsApiArg>({
      query: (queryArg) => ({ url: `/platform/positions`, method: 'POST', body: queryArg.body }),
    }),
    ingestAlarms: build.mutation<IngestAlarmsApiResponse, IngestAlarmsApiArg>({
      query: (queryArg) => ({ url: `/platform/alarms`, method: 'POST', body: queryArg.body }),
    }),
    provisionDevice: build.mutation<ProvisionDeviceApiResponse, ProvisionDeviceApiArg>({
      query: (queryArg) => ({
        url: `/platform/devices/${queryArg.imei}`,
        method: 'PUT',
        body: queryArg.provisionRequest,
      }),
    }),
    releaseDevice: build.mutation<ReleaseDeviceApiResponse, ReleaseDeviceApiArg>({
      query: (queryArg) => ({
        url: `/platform/devices/${queryArg.imei}/binding`,
        method: 'DELETE',
      }),
    }),
    acknowledgeCommand: build.mutation<AcknowledgeCommandApiResponse, AcknowledgeCommandApiArg>({
      query: (queryArg) => ({ url: `/platform/commands/${queryArg.id}/ack`, method: 'POST' }),
    }),
    listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
      query: () => ({ url: `/devices` }),
    }),
    bindDevice: build.mutation<BindDeviceApiResponse, BindDeviceApiArg>({
      query: (queryArg) => ({ url: `/devices`, method: 'POST', body: queryArg.bindDeviceRequest }),
    }),
    updateDevice: build.mutation<UpdateDeviceApiResponse, UpdateDeviceApiArg>({
      query: (queryArg) => ({
        url: `/devices/${queryArg.imei}`,
        method: 'PATCH',
        body: queryArg.updateDeviceRequest,
      }),
    }),
    unbindDevice: build.mutation<UnbindDeviceApiResponse, UnbindDeviceApiArg>({
      query: (queryArg) => ({ url: `/devices/${queryArg.imei}`, method: 'DELETE' }),
    }),
    getPosition: build.query<GetPositionApiResponse, GetPositionApiArg>({
      query: (queryArg) => ({ url: `/devices/${queryArg.imei}/position` }),
    }),
    createCommand: build.mutation<CreateCommandApiResponse, CreateCommandApiArg>({
      query: (queryArg) => ({
        url: `/devices/${queryArg.imei}/commands`,
        method: 'POST',
        body: queryArg.createCommandRequest,
      }),
    }),
    getTrack: build.query<GetTrackApiResponse, GetTrackApiArg>({
      query: (queryArg) => ({
        url: `/devices/${queryArg.imei}/track`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    registerPush: build.mutation<RegisterPushApiResponse, RegisterPushApiArg>({
      query: (queryArg) => ({
        url: `/push/registration`,
        method: 'PUT',
        body: queryArg.registerPushRequest,
      }),
    }),
    listPushMessages: build.query<ListPushMessagesApiResponse, ListPushMessagesApiArg>({
      query: () => ({ url: `/push/messages` }),
    }),
    acknowledgePushMessage: build.mutation<
      AcknowledgePushMessageApiResponse,
      AcknowledgePushMessageApiArg
    >({
      query: (queryArg) => ({ url: `/push/messages/${queryArg.id}/ack`, method: 'POST' }),
    }),
    sendTestPush: build.mutation<SendTestPushApiResponse, SendTestPushApiArg>({
      query: () => ({ url: `/push/test`, method: 'POST' }),
    }),
    listAlarms: build.query<ListAlarmsApiResponse, ListAlarmsApiArg>({
      query: (queryArg) => ({
        url: `/alarms`,
        params: {
          type: queryArg['type'],
          imei: queryArg.imei,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markAllAlarmsRead: build.mutation<MarkAllAlarmsReadApiResponse, MarkAllAlarmsReadApiArg>({
      query: (queryArg) => ({
        url: `/alarms/read-all`,
        method: 'POST',
        params: {
          receivedUntil: queryArg.receivedUntil,
        },
      }),
    }),
    getAlarm: build.query<GetAlarmApiResponse, GetAlarmApiArg>({
      query: (queryArg) => ({ url: `/alarms/${queryArg.id}` }),
    }),
    markAlarmRead: build.mutation<MarkAlarmReadApiResponse, MarkAlarmReadApiArg>({
      query: (queryArg) => ({ url: `/alarms/${queryArg.id}/read`, method: 'POST' }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({ url: `/auth/signup`, method: 'POST', body: queryArg.signUpRequest }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({ url: `/auth/signin`, method: 'POST', body: queryArg.signInRequest }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/signout`, method: 'POST' }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({
        url: `/account/password`,
        method: 'POST',
        body: queryArg.changePasswordRequest,
      }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset`,
        method: 'POST',
        body: queryArg.passwordResetRequest,
      }),
    }),
    resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
      query: (queryArg) => ({
        url: `/auth/password-reset/confirm`,
        method: 'POST',
        body: queryArg.resetPasswordRequest,
      }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/account` }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/account`, method: 'DELETE' }),
    }),
    updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
      query: (queryArg) => ({
        url: `/account`,
        method: 'PATCH',
        body: queryArg.updateAccountRequest,
      }),
    }),
    requestEmailConfirmation: build.mutation<
      RequestEmailConfirmationApiResponse,
      RequestEmailConfirmationApiArg
    >({
      query: (queryArg) => ({
        url: `/account/email/code`,
        method: 'POST',
        body: queryArg.emailConfirmationRequest,
      }),
    }),
    confirmEmail: build.mutation<ConfirmEmailApiResponse, ConfirmEmailApiArg>({
      query: (queryArg) => ({
        url: `/account/email/confirm`,
        method: 'POST',
        body: queryArg.confirmEmailRequest,
      }),
    }),
    uploadAvatar: build.mutation<UploadAvatarApiResponse, UploadAvatarApiArg>({
      query: (queryArg) => ({ url: `/avatar`, method: 'POST', body: queryArg.bodyUploadAvatar }),
    }),
    getAvatar: build.query<GetAvatarApiResponse, GetAvatarApiArg>({
      query: (queryArg) => ({ url: `/avatars/${queryArg.name}` }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getServerConfig: build.query<GetServerConfigApiResponse, GetServerConfigApiArg>({
      query: () => ({ url: `/config` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type IngestPositionsApiResponse = /** status 200 Successful Response */ IngestResult;
export type IngestPositionsApiArg = {
  body: PositionRecord | PositionRecord[];
};
export type IngestAlarmsApiResponse = /** status 200 Successful Response */ IngestResult;
export type IngestAlarmsApiArg = {
  body: AlarmRecord | AlarmRecord[];
};
export type ProvisionDeviceApiResponse = /** status 200 Successful Response */ Tracker;
export type ProvisionDeviceApiArg = {
  imei: string;
  provisionRequest: ProvisionRequest;
};
export type ReleaseDeviceApiResponse = unknown;
export type ReleaseDeviceApiArg = {
  imei: string;
};
export type AcknowledgeCommandApiResponse = unknown;
export type AcknowledgeCommandApiArg = {
  id: string;
};
export type ListDevicesApiResponse = /** status 200 Successful Response */ Device[];
export type ListDevicesApiArg = void;
export type BindDeviceApiResponse = /** status 201 Successful Response */ Device;
export type BindDeviceApiArg = {
  bindDeviceRequest: BindDeviceRequest;
};
export type UpdateDeviceApiResponse = /** status 200 Successful Response */ Device;
export type UpdateDeviceApiArg = {
  imei: string;
  updateDeviceRequest: UpdateDeviceRequest;
};
export type UnbindDeviceApiResponse = unknown;
export type UnbindDeviceApiArg = {
  imei: string;
};
export type GetPositionApiResponse = /** status 200 Successful Response */ DevicePosition;
export type GetPositionApiArg = {
  imei: string;
};
export type CreateCommandApiResponse = /** status 202 Successful Response */ Command;
export type CreateCommandApiArg = {
  imei: string;
  createCommandRequest: CreateCommandRequest;
};
export type GetTrackApiResponse = /** status 200 Successful Response */ Track;
export type GetTrackApiArg = {
  imei: string;
  from: string;
  to: string;
};
export type RegisterPushApiResponse = unknown;
export type RegisterPushApiArg = {
  registerPushRequest: RegisterPushRequest;
};
export type ListPushMessagesApiResponse = /** status 200 Successful Response */ PushMessage[];
export type ListPushMessagesApiArg = void;
export type AcknowledgePushMessageApiResponse = unknown;
export type AcknowledgePushMessageApiArg = {
  id: string;
};
export type SendTestPushApiResponse = unknown;
export type SendTestPushApiArg = void;
export type ListAlarmsApiResponse = /** status 200 Successful Response */ AlarmPage;
export type ListAlarmsApiArg = {
  type?: AlarmType | null;
  imei?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type MarkAllAlarmsReadApiResponse = unknown;
export type MarkAllAlarmsReadApiArg = {
  receivedUntil?: string | null;
};
export type GetAlarmApiResponse = /** status 200 Successful Response */ Alarm;
export type GetAlarmApiArg = {
  id: string;
};
export type MarkAlarmReadApiResponse = unknown;
export type MarkAlarmReadApiArg = {
  id: string;
};
export type SignUpApiResponse = /** status 201 Successful Response */ AuthResponse;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type SignInApiResponse = /** status 200 Successful Response */ AuthResponse;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ResetPasswordApiResponse = /** status 200 Successful Response */ AuthResponse;
export type ResetPasswordApiArg = {
  resetPasswordRequest: ResetPasswordRequest;
};
export type GetAccountApiResponse = /** status 200 Successful Response */ User;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Successful Response */ User;
export type UpdateAccountApiArg = {
  updateAccountRequest: UpdateAccountRequest;
};
export type RequestEmailConfirmationApiResponse = unknown;
export type RequestEmailConfirmationApiArg = {
  emailConfirmationRequest: EmailConfirmationRequest;
};
export type ConfirmEmailApiResponse = /** status 200 Successful Response */ User;
export type ConfirmEmailApiArg = {
  confirmEmailRequest: ConfirmEmailRequest;
};
export type UploadAvatarApiResponse = /** status 200 Successful Response */ Avatar;
export type UploadAvatarApiArg = {
  bodyUploadAvatar: BodyUploadAvatar;
};
export type GetAvatarApiResponse = /** status 200 Successful Response */ Blob;
export type GetAvatarApiArg = {
  name: string;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetServerConfigApiResponse = /** status 200 Successful Response */ ServerConfig;
export type GetServerConfigApiArg = void;
export type RejectCode =
  | 'acc_disarmed'
  | 'before_binding'
  | 'device_not_bound'
  | 'future_time'
  | 'invalid_coordinates'
  | 'invalid_imei'
  | 'invalid_record'
  | 'invalid_time'
  | 'invalid_type'
  | 'missing_time_zone'
  | 'no_fix'
  | 'service_expired';
export type RejectedRecord = {
  index: number;
  code: RejectCode;
};
export type IngestResult = {
  acceptedCount: number;
  duplicateCount: number;
  rejected: RejectedRecord[];
};
export type ErrorCode =
  | 'alarm_not_found'
  | 'batch_too_large'
  | 'body_too_large'
  | 'command_not_found'
  | 'command_pending'
  | 'database_unavailable'
  | 'device_already_bound'
  | 'device_already_owned'
  | 'device_limit_reached'
  | 'device_not_found'
  | 'email_taken'
  | 'identifier_taken'
  | 'image_dimensions_too_large'
  | 'image_too_large'
  | 'internal_error'
  | 'invalid_code'
  | 'invalid_credentials'
  | 'invalid_identifier'
  | 'invalid_image'
  | 'mail_disabled'
  | 'mail_unavailable'
  | 'method_not_allowed'
  | 'not_found'
  | 'push_registration_not_found'
  | 'range_reversed'
  | 'range_too_long'
  | 'rate_limited'
  | 'service_expired'
  | 'unauthorized'
  | 'validation_error'
  | 'wrong_password';
export type ErrorResponse = {
  code: ErrorCode;
  detail: string;
};
export type PositionRecord = {
  imei: string;
  /** ISO 8601 with a zone, or epoch seconds or milliseconds. */
  ts: string;
  lat: number;
  lng: number;
  speedKmh?: number | null;
  heading?: number | null;
  accOn?: boolean | null;
  voltage?: number | null;
};
export type AlarmType = 'vibration' | 'wireCut' | 'offline' | 'lowVoltage';
export type AlarmRecord = {
  imei: string;
  type: AlarmType;
  /** As a position's. If unusable: the receipt time. */
  ts?: any;
  /** Degrees. If unusable: the last known position. */
  lat?: any;
  /** Degrees. If unusable: the last known position. */
  lng?: any;
};
export type Tracker = {
  imei: string;
  expiresAt: string;
  nominalVoltage: number;
};
export type ProvisionRequest = {
  /** The last day of service. */
  expiresAt: string;
  /** If omitted: 12 at first, then unchanged. */
  nominalVoltage?: number | null;
};
export type DeviceStatus = 'moving' | 'parked' | 'offline';
export type Sensitivity = 'sensitive' | 'medium' | 'dull';
export type AlertPrefs = {
  vibration: boolean;
  wireCut: boolean;
  offline: boolean;
  lowVoltage: boolean;
};
export type SettingsSync = 'synced' | 'pending' | 'failed';
export type CommandKind = 'setSensitivity' | 'setAccDisarm';
export type CommandState = 'sent' | 'acked' | 'failed';
export type Command = {
  id: string;
  imei: string;
  kind: CommandKind;
  value: string;
  state: CommandState;
  sentAt: string;
};
export type Device = {
  status: DeviceStatus;
  statusSince: string | null;
  lastFixAt: string | null;
  lat: number | null;
  lng: number | null;
  speedKmh: number | null;
  heading: number | null;
  accOn: boolean | null;
  voltage: number | null;
  isLowVoltage: boolean;
  address: string | null;
  imei: string;
  ownerId: string;
  nickname: string;
  avatarUrl: string | null;
  sensitivity: Sensitivity;
  accDisarm: boolean;
  alertPrefs: AlertPrefs;
  settingsSync: SettingsSync;
  /** The newest command of each kind. */
  latestCommands: Command[];
  expiresAt: string;
  /** 0 on the last day of service, then negative. */
  remainingDays: number;
  isExpired: boolean;
};
export type BindDeviceRequest = {
  imei: string;
  nickname: string;
};
export type AlertPrefsUpdate = {
  vibration?: boolean | null;
  wireCut?: boolean | null;
  offline?: boolean | null;
  lowVoltage?: boolean | null;
};
export type UpdateDeviceRequest = {
  nickname?: string | null;
  alertPrefs?: AlertPrefsUpdate | null;
};
export type DevicePosition = {
  status: DeviceStatus;
  statusSince: string | null;
  lastFixAt: string | null;
  lat: number | null;
  lng: number | null;
  speedKmh: number | null;
  heading: number | null;
  accOn: boolean | null;
  voltage: number | null;
  isLowVoltage: boolean;
  address: string | null;
  serverTime: string;
};
export type CreateCommandRequest = {
  kind: CommandKind;
  /** A Sensitivity, or "true" or "false" for setAccDisarm. */
  value: string;
};
export type TrackPoint = {
  ts: string;
  lat: number;
  lng: number;
  speedKmh: number;
};
export type TrackSegment = {
  points: TrackPoint[];
  distanceMeters: number;
  durationSeconds: number;
  topSpeedKmh: number;
};
export type Track = {
  segments: TrackSegment[];
  distanceMeters: number;
  durationSeconds: number;
  topSpeedKmh: number;
};
export type PushPlatform = 'ios' | 'android';
export type RegisterPushRequest = {
  deviceToken: string;
  platform: PushPlatform;
  /** An IANA name. Unknown names read as UTC. */
  timeZone: string;
};
export type AlarmPayload = {
  imei: string;
  nickname: string;
  type: AlarmType;
  ts: string;
  lat: number | null;
  lng: number | null;
  isLastKnownPosition: boolean;
  address: string | null;
  kind: 'alarm';
  alarmId: string;
};
export type ExpiryReminderPayload = {
  kind: 'expiryReminder';
  imei: string;
  nickname: string;
  remainingDays: number;
  expiresAt: string;
};
export type TestPayload = {
  kind: 'test';
  ts: string;
};
export type PushMessage = {
  id: string;
  payload:
    | ({
        kind: 'alarm';
      } & AlarmPayload)
    | ({
        kind: 'expiryReminder';
      } & ExpiryReminderPayload)
    | ({
        kind: 'test';
      } & TestPayload);
};
export type Alarm = {
  imei: string;
  nickname: string;
  type: AlarmType;
  ts: string;
  lat: number | null;
  lng: number | null;
  isLastKnownPosition: boolean;
  address: string | null;
  id: string;
  read: boolean;
};
export type AlarmPage = {
  items: Alarm[];
  nextCursor: string | null;
  /** For the whole account, whatever the filters. */
  unreadCount: number;
  serverTime: string;
};
export type User = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  createdAt: string;
  email: string | null;
  phoneNumber: string | null;
  isEmailConfirmed: boolean;
};
export type AuthResponse = {
  token: string;
  user: User;
};
export type SignUpRequest = {
  identifier: string;
  password: string;
  displayName: string;
  phoneRegion?: string | null;
};
export type SignInRequest = {
  identifier: string;
  password: string;
  phoneRegion?: string | null;
};
export type ChangePasswordRequest = {
  currentPassword: string;
  newPassword: string;
};
export type PasswordResetRequest = {
  identifier: string;
  phoneRegion?: string | null;
};
export type ResetPasswordRequest = {
  identifier: string;
  phoneRegion?: string | null;
  code: string;
  newPassword: string;
};
export type UpdateAccountRequest = {
  displayName: string;
};
export type EmailConfirmationRequest = {
  email?: string | null;
  currentPassword?: string | null;
};
export type ConfirmEmailRequest = {
  code: string;
};
export type Avatar = {
  /** A path on this API, such as /avatars/<name>.jpg */
  avatarUrl: string;
};
export type BodyUploadAvatar = {
  file: Blob;
  imei?: string | null;
};
export type Health = {
  status: 'ok';
};
export type ServerConfig = {
  isMailEnabled: boolean;
  renewalUrl: string | null;
};
