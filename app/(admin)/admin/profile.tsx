import type { ReactElement } from "react";

import { ProfileScreen } from "@/components/profile/ProfileScreen";

export default function AdminProfileRoute(): ReactElement {
  return <ProfileScreen back />;
}
