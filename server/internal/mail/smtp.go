package mail

import (
	"bytes"
	"context"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"net/smtp"
	"strings"
	"time"
)

// SendTimeout covers one whole SMTP conversation. net/smtp has no deadline of its own.
const SendTimeout = 30 * time.Second

// SMTPSender never sends in clear text: it needs STARTTLS, or TLS from the first byte with ImplicitTLS.
type SMTPSender struct {
	Host        string
	Port        string
	ImplicitTLS bool
	// Username is empty for a relay without authentication.
	Username string
	Password string
	From     mail.Address
	// RootCAs is nil for the system's certificates.
	RootCAs *x509.CertPool
}

// Send implements Sender.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, SendTimeout)
	defer cancel()
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", net.JoinHostPort(s.Host, s.Port))
	if err != nil {
		return fmt.Errorf("connect to SMTP_HOST: %w", err)
	}
	context.AfterFunc(ctx, func() { connection.Close() })

	client, err := s.startSession(connection)
	if err != nil {
		return fmt.Errorf("start SMTP session: %w", err)
	}
	if err := s.transmitMessage(client, message); err != nil {
		return fmt.Errorf("transmit mail: %w", err)
	}
	// The server has accepted the mail, so reporting a failed QUIT would only send it twice.
	_ = client.Quit()
	return nil
}

func (s SMTPSender) startSession(connection net.Conn) (*smtp.Client, error) {
	tlsConfig := &tls.Config{ServerName: s.Host, RootCAs: s.RootCAs, MinVersion: tls.VersionTLS12}
	if s.ImplicitTLS {
		connection = tls.Client(connection, tlsConfig)
	}
	client, err := smtp.NewClient(connection, s.Host)
	if err != nil {
		return nil, err
	}
	if !s.ImplicitTLS {
		if err := client.StartTLS(tlsConfig); err != nil {
			return nil, fmt.Errorf("STARTTLS: %w", err)
		}
	}
	if s.Username == "" {
		return client, nil
	}
	return client, client.Auth(smtp.PlainAuth("", s.Username, s.Password, s.Host))
}

func (s SMTPSender) transmitMessage(client *smtp.Client, message Message) error {
	if err := client.Mail(s.From.Address); err != nil {
		return err
	}
	if err := client.Rcpt(message.Recipient); err != nil {
		return err
	}
	data, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := data.Write(s.formatHeader(message)); err != nil {
		return err
	}
	body := quotedprintable.NewWriter(data)
	_, err = body.Write([]byte(message.Body))
	return errors.Join(err, body.Close(), data.Close())
}

func (s SMTPSender) formatHeader(message Message) []byte {
	_, senderDomain, _ := strings.Cut(s.From.Address, "@")
	var header bytes.Buffer
	for _, field := range [][2]string{
		{"From", s.From.String()},
		{"To", (&mail.Address{Address: message.Recipient}).String()},
		// Folding between encoded words keeps a long subject under the line limit of 998 bytes.
		{"Subject", strings.ReplaceAll(mime.QEncoding.Encode("utf-8", message.Subject), "?= =?", "?=\r\n =?")},
		{"Date", time.Now().Format(time.RFC1123Z)},
		{"Message-ID", "<" + rand.Text() + "@" + senderDomain + ">"},
		{"Auto-Submitted", "auto-generated"},
		{"MIME-Version", "1.0"},
		{"Content-Type", "text/plain; charset=utf-8"},
		{"Content-Transfer-Encoding", "quoted-printable"},
	} {
		header.WriteString(field[0] + ": " + field[1] + "\r\n")
	}
	header.WriteString("\r\n")
	return header.Bytes()
}
