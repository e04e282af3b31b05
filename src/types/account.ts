export interface Account {
  userId: string;
  email: string;
  isEmailVerified: boolean;
}

export interface AccountGateway {}
