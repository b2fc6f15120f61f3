import ArrowLeft from "lucide-react-native/icons/arrow-left";
import Server from "lucide-react-native/icons/server";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Chip, ConfirmDialog, navigateBack, TextField } from "@/components/ui";
import { useServices } from "@/hooks/api/useServices";
import { formatServerAddress, parseServerAddress } from "@/services/link/serverAddress";
import { useServerStore, type ServerInfo } from "@/stores/serverStore";

import { AuthScreen } from "./AuthScreen";
import { SearchStatus } from "./SearchStatus";
import { useServerSearch } from "./useServerSearch";

export function ConnectScreen(): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const services = useServices();
  const knownServer = useServerStore((state) => state.server);
  const { state, searchNetwork, testAddresses } = useServerSearch();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);
  const [isConnecting, setIsConnecting] = useState(false);
  const [otherServer, setOtherServer] = useState<ServerInfo | null>(null);

  const suggestedServer = state.status === "found" ? state.server : knownServer;
  const text = typedText ?? formatServerAddress(suggestedServer?.address ?? "");

  function changeText(newText: string): void {
    setTypedText(newText);
    setIsInvalid(false);
  }

  async function connectToServer(server: ServerInfo): Promise<void> {
    setOtherServer(null);
    await services.connectToServer(server);
    navigateBack();
  }

  async function submitAddress(): Promise<void> {
    const addresses = parseServerAddress(text);
    setIsInvalid(addresses.length === 0);
    if (isConnecting || addresses.length === 0) return;
    setTypedText(text);
    setIsConnecting(true);
    const server = await testAddresses(addresses);
    if (server && knownServer && server.serverId !== knownServer.serverId) setOtherServer(server);
    else if (server) await connectToServer(server);
    setIsConnecting(false);
  }

  return (
    <AuthScreen
      title={t("connect.title")}
      subtitle={t("connect.subtitle")}
      status={
        knownServer && <Chip label={t("common:back")} icon={ArrowLeft} onPress={navigateBack} />
      }
    >
      <SearchStatus
        state={state}
        onRetry={() => searchNetwork(parseServerAddress(typedText ?? ""))}
      />
      <TextField
        label={t("connect.address")}
        hint={t("connect.addressHint")}
        error={isInvalid ? t("connect.invalidAddress") : undefined}
        icon={Server}
        value={text}
        onChange={changeText}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitAddress}
      />
      <Button label={t("connect.submit")} loading={isConnecting} onPress={submitAddress} />
      {otherServer && (
        <ConfirmDialog
          visible
          title={t("connect.otherServer.title")}
          description={t("connect.otherServer.description")}
          confirmLabel={t("connect.otherServer.confirm")}
          onConfirm={() => connectToServer(otherServer)}
          onClose={() => setOtherServer(null)}
        />
      )}
    </AuthScreen>
  );
}
