import { registerApp } from '@/components/app/register-app';
import { createDeviceServices } from '@/lib/device/create-device-services';
import { deleteStaleTemporaryFiles } from '@/lib/device/temporary-files';
import { ignoreFailure } from '@/lib/errors/ignore-failure';

registerApp(createDeviceServices());
void ignoreFailure(deleteStaleTemporaryFiles());
