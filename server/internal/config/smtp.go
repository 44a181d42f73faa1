package config

import (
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
}

// NewSender checks the settings without connecting.
func (s SMTP) NewSender() (mail.Sender, error) {
	from, err := netmail.ParseAddress(s.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM is invalid: %w", err)
	}
	return mail.SMTPSender{
		Host: s.Host, Port: s.Port, ImplicitTLS: s.ImplicitTLS, Username: s.Username, Password: s.Password, From: *from,
	}, nil
}
