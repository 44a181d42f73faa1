// Package config reads the release server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"strings"
)

const minTokenSecretBytes = 32

// Database holds the settings that the after-restore command needs too.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// Config holds the settings of the release server. docs/deployment.md describes each.
type Config struct {
	Database        Database
	SMTP            SMTP
	PublicURL       string     `env:"PUBLIC_URL,notEmpty"`
	RateLimitPerIP  int        `env:"RATE_LIMIT_PER_IP" envDefault:"300"`
	ListenAddress   string     `env:"LISTEN_ADDRESS" envDefault:":8443"`
	CertificateFile string     `env:"TLS_CERTIFICATE_FILE,notEmpty"`
	KeyFile         string     `env:"TLS_KEY_FILE,notEmpty"`
	TokenSecret     string     `env:"TOKEN_SECRET,notEmpty"`
	PhotoDirectory  string     `env:"PHOTO_DIRECTORY,notEmpty"`
	LogLevel        slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Load reads and checks all settings. Each error names its variable.
func Load() (Config, error) {
	settings, err := Parse[Config]()
	if err != nil {
		return Config{}, err
	}
	var problems []error
	if len(settings.TokenSecret) < minTokenSecretBytes {
		problems = append(problems, fmt.Errorf("TOKEN_SECRET must have at least %d bytes", minTokenSecretBytes))
	}
	if settings.Database.MaxConnections < 2 {
		problems = append(problems, errors.New("DATABASE_MAX_CONNECTIONS must be at least 2"))
	}
	if !strings.HasPrefix(settings.PublicURL, "https://") {
		problems = append(problems, errors.New("PUBLIC_URL must start with https://"))
	}
	if settings.RateLimitPerIP < 1 {
		problems = append(problems, errors.New("RATE_LIMIT_PER_IP must be at least 1"))
	}
	return settings, errors.Join(problems...)
}
