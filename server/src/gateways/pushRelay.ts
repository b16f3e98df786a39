export interface PushRelay {
  post(push: object): Promise<void>;
}
