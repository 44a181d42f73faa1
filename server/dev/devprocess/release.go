package devprocess

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"errors"
	"fmt"
	"math/big"
	"net"
	"os"
	"path/filepath"
	"time"
)

// NewReleaseSettings returns every variable that the release binary requires. Its files lie in directory.
func NewReleaseSettings(directory, databaseURL, tokenSecret, port string) map[string]string {
	return map[string]string{
		"DATABASE_URL":         databaseURL,
		"LISTEN_ADDRESS":       "127.0.0.1:" + port,
		"TLS_CERTIFICATE_FILE": filepath.Join(directory, "certificate.pem"),
		"TLS_KEY_FILE":         filepath.Join(directory, "key.pem"),
		"TOKEN_SECRET":         tokenSecret,
		"PHOTO_DIRECTORY":      filepath.Join(directory, "photos"),
		"PUBLIC_URL":           "https://127.0.0.1:" + port,
		"RATE_LIMIT_PER_IP":    "100000",
		// No SMTP server runs, so mails stay queued.
		"SMTP_HOST": "127.0.0.1",
		"SMTP_PORT": port,
		"SMTP_FROM": "standfest@example.test",
	}
}

// FormatEnvironment returns settings in the form of exec.Cmd's Env.
func FormatEnvironment(settings map[string]string) []string {
	environment := make([]string, 0, len(settings))
	for name, value := range settings {
		environment = append(environment, name+"="+value)
	}
	return environment
}

// WriteCertificate writes a new self-signed key pair for 127.0.0.1 to the files that settings name, and returns a
// client configuration that trusts only it.
func WriteCertificate(settings map[string]string) (*tls.Config, error) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, fmt.Errorf("generate key: %w", err)
	}
	template := &x509.Certificate{
		SerialNumber: big.NewInt(time.Now().UnixNano()), IPAddresses: []net.IP{net.IPv4(127, 0, 0, 1)},
		NotBefore: time.Now().Add(-time.Hour), NotAfter: time.Now().Add(time.Hour),
	}
	certificateDER, err := x509.CreateCertificate(rand.Reader, template, template, key.Public(), key)
	if err != nil {
		return nil, fmt.Errorf("create certificate: %w", err)
	}
	keyDER, err := x509.MarshalPKCS8PrivateKey(key)
	if err != nil {
		return nil, fmt.Errorf("encode key: %w", err)
	}
	certificatePEM := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateDER})
	roots := x509.NewCertPool()
	roots.AppendCertsFromPEM(certificatePEM)
	return &tls.Config{RootCAs: roots}, errors.Join(
		os.WriteFile(settings["TLS_CERTIFICATE_FILE"], certificatePEM, 0o600),
		os.WriteFile(settings["TLS_KEY_FILE"], pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER}), 0o600),
	)
}
