package config_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/internal/config"
)

func TestNewSenderRejectsCAFileWithoutCertificate(t *testing.T) {
	_, err := config.SMTP{Host: "127.0.0.1", From: "standfest@example.com", CAPEM: "not PEM"}.NewSender()

	require.ErrorContains(t, err, "SMTP_CA_FILE")
}
