import type { ServerAddress } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { Card, Notice, SectionHeading, Text } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";
import { formatServerAddress } from "@/services/link/serverAddress";

const QR_CODE_SIZE = 220;

export function ServerAddresses(): ReactElement {
  const { t } = useTranslation("system");
  const query = useApiQuery("getServerAddresses", {});

  return (
    <View className="gap-2.5">
      <SectionHeading title={t("server.addressTitle")} />
      <Text variant="label" tone="muted">
        {t("server.addressHint")}
      </Text>
      {query.data ? (
        query.data.items.map((address) => <AddressCard key={address.url} {...address} />)
      ) : (
        <QueryFallback query={query} />
      )}
    </View>
  );
}

function AddressCard({ url, qrSvg, isLoopback }: ServerAddress): ReactElement {
  const { t } = useTranslation("system");
  const address = formatServerAddress(url);

  return (
    <Card className="gap-2">
      <View
        accessible
        role="img"
        aria-label={t("server.qrLabel", { address })}
        className="self-center"
      >
        <SvgXml xml={qrSvg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
      </View>
      <Text variant="title" align="center" selectable>
        {address}
      </Text>
      {isLoopback && <Notice tone="warning">{t("server.loopback")}</Notice>}
    </Card>
  );
}
