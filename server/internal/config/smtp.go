package config

import (
	"crypto/x509"
	"errors"
	"fmt"
	netmail "net/mail"

	"standfest/server/internal/mail"
)

// SMTP holds the settings of the operator's mail server.
type SMTP struct {
	Host        string `env:"SMTP_HOST,notEmpty"`
	Port        string `env:"SMTP_PORT" envDefault:"587"`
	ImplicitTLS bool   `env:"SMTP_IMPLICIT_TLS"`
	Username    string `env:"SMTP_USERNAME"`
	Password    string `env:"SMTP_PASSWORD"`
	From        string `env:"SMTP_FROM,notEmpty"`
	// CAPEM is the content of the file that the variable names.
	CAPEM string `env:"SMTP_CA_FILE,file"`
}

// NewSender checks the settings without connecting.
func (s SMTP) NewSender() (mail.Sender, error) {
	from, err := netmail.ParseAddress(s.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM is invalid: %w", err)
	}
	var roots *x509.CertPool
	if s.CAPEM != "" {
		roots = x509.NewCertPool()
		if !roots.AppendCertsFromPEM([]byte(s.CAPEM)) {
			return nil, errors.New("SMTP_CA_FILE holds no PEM certificate")
		}
	}
	return mail.SMTPSender{
		Host: s.Host, Port: s.Port, ImplicitTLS: s.ImplicitTLS, Username: s.Username, Password: s.Password, From: *from,
		RootCAs: roots,
	}, nil
}
