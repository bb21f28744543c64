import { useEffect, useState } from 'react';

const TEST_LOGINS = ['driver@example.com', 'seeker@example.com'];
const POLL_INTERVAL_MS = 2000;

export default function SignInCodes({ preview, initialEmail = TEST_LOGINS[0] }) {
  const [email, setEmail] = useState(initialEmail);
  const [code, setCode] = useState(null);

  useEffect(() => {
    const timer = setInterval(
      () => preview.getSignInCode(email).then(setCode, () => setCode(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [preview, email]);

  return (
    <section>
      <h2>Latest sign-in code</h2>
      <div className="control-row">
        <input
          type="email"
          list="test-logins"
          aria-label="Mailbox"
          value={email}
          onChange={({ target }) => setEmail(target.value)}
        />
        <output>{code ?? 'No mail'}</output>
      </div>
      <datalist id="test-logins">
        {TEST_LOGINS.map((login) => (
          <option key={login} value={login} />
        ))}
      </datalist>
      <p>Sign in as {TEST_LOGINS.join(' or ')}, or with any new address.</p>
    </section>
  );
}
