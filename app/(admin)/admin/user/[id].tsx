import type { ReactElement } from "react";

import { EditorRoute } from "@/components/admin/EditorRoute";
import { UserEditor } from "@/components/users/UserEditor";

export default function UserRoute(): ReactElement {
  return <EditorRoute editor={UserEditor} />;
}
