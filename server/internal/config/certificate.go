package config

import (
	"crypto/tls"
	"fmt"
	"log/slog"
	"sync"
	"time"
)

const certificateReloadInterval = time.Second

// certificateSource serves the newest valid key pair from two files, so that a renewal needs no restart.
type certificateSource struct {
	certificateFile string
	keyFile         string
	logger          *slog.Logger

	mutex       sync.Mutex
	certificate *tls.Certificate
	loadedAt    time.Time
}

// LoadTLSConfig fails unless the files hold a valid key pair. New connections pick up a renewed pair within a second.
func LoadTLSConfig(certificateFile, keyFile string, logger *slog.Logger) (*tls.Config, error) {
	source := &certificateSource{certificateFile: certificateFile, keyFile: keyFile, logger: logger}
	if err := source.load(); err != nil {
		return nil, err
	}
	return &tls.Config{MinVersion: tls.VersionTLS12, GetCertificate: source.getCertificate}, nil
}

func (s *certificateSource) getCertificate(*tls.ClientHelloInfo) (*tls.Certificate, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if time.Since(s.loadedAt) >= certificateReloadInterval {
		// The two files do not match while a renewal has written only one of them.
		if err := s.load(); err != nil {
			s.logger.Warn("keeping the previous certificate", "error", err)
		}
	}
	return s.certificate, nil
}

func (s *certificateSource) load() error {
	s.loadedAt = time.Now()
	certificate, err := tls.LoadX509KeyPair(s.certificateFile, s.keyFile)
	if err != nil {
		return fmt.Errorf("load TLS_CERTIFICATE_FILE and TLS_KEY_FILE: %w", err)
	}
	s.certificate = &certificate
	return nil
}
