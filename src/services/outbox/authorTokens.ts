import type { Credential, OutboxStorage } from "./outboxStorage";

/** The tokens that entries are sent with: the signed-in user's, and those not revoked yet. */
export class AuthorTokens {
  private activeToken: string | null = null;

  constructor(
    private readonly storage: OutboxStorage,
    private credentials: Credential[],
  ) {}

  findToken(userId: string): string | undefined {
    return this.credentials.findLast((credential) => credential.userId === userId)?.token;
  }

  listSignedOutTokens(): string[] {
    return this.credentials.map(({ token }) => token).filter((token) => token !== this.activeToken);
  }

  async setActiveCredential(credential: Credential | null): Promise<void> {
    this.activeToken = credential?.token ?? null;
    if (!credential || this.findToken(credential.userId) === credential.token) return;
    this.credentials = [...this.credentials, credential];
    await this.storage.saveCredentials(this.credentials);
  }

  async removeToken(token: string): Promise<void> {
    this.credentials = this.credentials.filter((credential) => credential.token !== token);
    await this.storage.saveCredentials(this.credentials);
  }
}
