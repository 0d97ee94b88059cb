import { api } from '@/services/api/client';
import { UNREACHABLE } from '@/services/api/failures';
import { http } from '@/services/api/http';

test.each(Object.keys(api))("A Wi-Fi login page does not pass for the server's reply to %s", async (name) => {
  http.defaults.adapter = async (config) => ({ status: 200, data: '<html>Welcome</html>', headers: {}, config });
  await expect(api[name]({}, {}, {})).rejects.toThrow(UNREACHABLE);
});
