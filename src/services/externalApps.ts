/** Each method rejects when the phone cannot open the target. */
export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the page with the phone's location switch, or the nearest page that an app may open. */
  openLocationSettings(): Promise<void>;
  /** Opens the system share sheet. Dismissing it is not a failure. */
  shareText(message: string): Promise<void>;
}
