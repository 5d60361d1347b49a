import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/App";
import { createNativeServices } from "@/services/createNativeServices";
import { discardAllTemporaryFiles } from "@/services/files/temporaryFiles";

const services = createNativeServices();

discardAllTemporaryFiles();
// A database that fails to open is reported by the first screen that needs it.
services.scans.deleteOrphanFiles().catch(() => {});

registerRootComponent(() => createElement(App, { services }));
