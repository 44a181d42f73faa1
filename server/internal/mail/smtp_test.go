package mail_test

import (
	"bytes"
	"context"
	"crypto/tls"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/dev/devprocess"
	"standfest/server/internal/mail"
)

var testMessage = mail.Message{Recipient: "jana@example.test", Subject: "Gerüst", Body: "Grüße\n.\n"}

// recordingSession accepts every mail.
type recordingSession struct{ received chan []byte }

func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }
func (s recordingSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.received <- content
	return err
}

func listenOnLoopback(t *testing.T) (net.Listener, mail.SMTPSender) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	host, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	return listener, mail.SMTPSender{Host: host, Port: port, From: netmail.Address{Address: "standfest@example.test"}}
}

// startSMTPServer takes the encryption that the server offers: starttls, implicit or none.
func startSMTPServer(t *testing.T, encryption string) (mail.SMTPSender, chan []byte) {
	t.Helper()
	certificatePath, keyPath := filepath.Join(t.TempDir(), "certificate.pem"), filepath.Join(t.TempDir(), "key.pem")
	clientConfig, err := devprocess.WriteCertificate(map[string]string{"TLS_CERTIFICATE_FILE": certificatePath, "TLS_KEY_FILE": keyPath})
	require.NoError(t, err)
	certificate, err := tls.LoadX509KeyPair(certificatePath, keyPath)
	require.NoError(t, err)

	listener, sender := listenOnLoopback(t)
	sender.RootCAs, sender.ImplicitTLS = clientConfig.RootCAs, encryption == "implicit"
	session := recordingSession{make(chan []byte, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	serverConfig := &tls.Config{Certificates: []tls.Certificate{certificate}}
	switch encryption {
	case "starttls":
		server.TLSConfig = serverConfig
	case "implicit":
		listener = tls.NewListener(listener, serverConfig)
	}
	go server.Serve(listener)
	return sender, session.received
}

func sendAndReceive(t *testing.T, encryption string, message mail.Message) *netmail.Message {
	t.Helper()
	sender, received := startSMTPServer(t, encryption)
	require.NoError(t, sender.Send(t.Context(), message))
	parsed, err := netmail.ReadMessage(bytes.NewReader(<-received))
	require.NoError(t, err)
	return parsed
}

func TestSendDeliversUmlautsOverTLS(t *testing.T) {
	for _, encryption := range []string{"starttls", "implicit"} {
		t.Run(encryption, func(t *testing.T) {
			body, err := io.ReadAll(quotedprintable.NewReader(sendAndReceive(t, encryption, testMessage).Body))

			require.NoError(t, err)
			require.Equal(t, "Grüße\r\n.\r\n", string(body))
		})
	}
}

func TestSendRefusesAServerWithoutTLS(t *testing.T) {
	sender, received := startSMTPServer(t, "none")

	require.ErrorContains(t, sender.Send(t.Context(), testMessage), "STARTTLS")
	require.Empty(t, received)
}

func TestSendRefusesAnUntrustedCertificate(t *testing.T) {
	sender, _ := startSMTPServer(t, "starttls")
	sender.RootCAs = nil

	require.ErrorContains(t, sender.Send(t.Context(), testMessage), "certificate")
}

func TestSendTimesOutOnASilentServer(t *testing.T) {
	_, sender := listenOnLoopback(t)
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	require.Error(t, sender.Send(ctx, testMessage))
}

func TestSiteNameStaysTextInTheSubject(t *testing.T) {
	longName := strings.Repeat("ä", 180)
	content := mail.Content{Kind: mail.KindAddedToSite, SiteName: longName + "\r\nBcc: x@example.test"}
	message, err := content.Compose(testMessage.Recipient, api.LanguageEn, "")
	require.NoError(t, err)

	subject, err := new(mime.WordDecoder).DecodeHeader(sendAndReceive(t, "starttls", message).Header.Get("Subject"))

	require.NoError(t, err)
	require.Equal(t, "You are on the team of "+longName+" Bcc: x@example.test", subject)
}

func TestEveryKindIsWordedInBothLanguages(t *testing.T) {
	for _, kind := range []mail.Kind{
		mail.KindSignIn, mail.KindInvitation, mail.KindAddedToSite, mail.KindBlock, mail.KindDeletionWarning,
		mail.KindDeletionCancelled, mail.KindDeletionRestored, mail.KindBlockSummary, mail.KindDeletionWarningSummary,
	} {
		content := mail.Content{Kind: kind, Code: "7K2M9QX4T01Z"}
		german, err := content.Compose(testMessage.Recipient, api.LanguageDe, "")
		require.NoError(t, err)
		english, err := content.Compose(testMessage.Recipient, api.LanguageEn, "")
		require.NoError(t, err)

		require.NotEqual(t, german.Body, english.Body)
	}
}
