import ScrollText from "lucide-react-native/icons/scroll-text";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { CardList, EmptyState } from "@/components/ui";
import { useProducts, useShop } from "@/hooks/api";
import { useAuditEntries, type AuditFilter } from "@/hooks/api/useAuditEntries";
import { useFormat } from "@/hooks/useFormat";

import { AuditRow } from "./AuditRow";

interface AuditListProps extends AuditFilter {
  /** Scrolls with the entries, above them. */
  header?: ReactNode;
}

/** A paged, virtualized list of audit entries. Its `Screen` needs `scroll={false}`. */
export function AuditList({ header, ...filter }: AuditListProps): ReactElement {
  const { t } = useTranslation(["audit", "common", "errors"]);
  const format = useFormat();
  const { getStaffName } = useShop();
  const { productsById } = useProducts();
  const query = useAuditEntries(filter);
  const context = useMemo(
    () => ({ t, format, getStaffName, productsById }),
    [t, format, getStaffName, productsById],
  );

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <CardList
      data={query.data ?? []}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <AuditRow entry={item} context={context} />}
      header={header}
      empty={
        query.data ? (
          <EmptyState icon={ScrollText} title={t("empty.title")} description={t("empty.hint")} />
        ) : (
          <QueryFallback query={query} />
        )
      }
      footer={
        query.isFetchNextPageError && (
          <QueryFallback query={{ error: query.error, refetch: loadNextPage }} />
        )
      }
      loadingMore={query.isFetchingNextPage}
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      testID="audit-list"
    />
  );
}
